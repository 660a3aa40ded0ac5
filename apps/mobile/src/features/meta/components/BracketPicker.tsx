import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, Row, Sheet} from '@shared/components';
import {BRACKETS, useBracketName} from '../hooks/useBracketName';
import {META} from '../strings';

interface Props {
  bracket: number | null;
  onChange: (bracket: number) => void;
}

export function BracketPicker({bracket, onChange}: Props): ReactElement {
  const {t} = useTranslation(META);
  const bracketName = useBracketName();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        chosen
        icon="chevron-down"
        label={bracketName(bracket) || t('rank')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('rank')} onClose={() => setOpen(false)}>
        <Row wrap>
          {BRACKETS.map(option => (
            <Chip
              key={option}
              label={bracketName(option)}
              chosen={option === bracket}
              onPress={() => {
                onChange(option);
                setOpen(false);
              }}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}

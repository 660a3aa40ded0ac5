import type {ReactElement} from 'react';
import {Overlay} from './Overlay';
import {Question, type QuestionProps} from './Question';

/** A question over a screen. Over a sheet, use the sheet's `question`. */
export function ConfirmDialog({
  visible,
  ...question
}: QuestionProps & {visible: boolean}): ReactElement {
  return (
    <Overlay visible={visible} onClose={question.onCancel} placement="center">
      <Question {...question} />
    </Overlay>
  );
}

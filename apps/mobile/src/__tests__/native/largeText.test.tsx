import {render, screen, within} from '@testing-library/react-native';
import {Dimensions, Text} from 'react-native';
import {ItemRow} from '@shared/components/ItemRow';
import {Column} from '@shared/components/Layout';

it.each([
  [1, 'beside', 0],
  [1.8, 'under', 1],
])(
  'at text size %s, a row has its figure %s its title',
  (fontScale, _, below) => {
    Dimensions.set({window: {...Dimensions.get('window'), fontScale}});
    render(<ItemRow title="Keeper of the Light" trailing={<Text>54%</Text>} />);
    const wording = within(screen.UNSAFE_getByType(Column));
    expect(screen.getAllByText('54%')).toHaveLength(1);
    expect(wording.queryAllByText('54%')).toHaveLength(below);
  },
);

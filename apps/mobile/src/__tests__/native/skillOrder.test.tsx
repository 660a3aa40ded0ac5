import {render, screen} from '@testing-library/react-native';
import {SkillOrder} from '@features/matches/components/SkillOrder';

const ability = (id, name, isTalent = false) => ({
  id,
  name,
  imageUrl: null,
  isTalent,
});

test('a skill tile shows letters only, and an attribute point is no talent', async () => {
  const abilities = [
    ability(5509, 'Whirling Axes (Ranged)'),
    ability(730, 'Attributes', true),
    ability(6000, '+20 Damage', true),
  ];
  await render(<SkillOrder match={{skills: [5509, 730, 6000], abilities}} />);
  expect(screen.getByText('WA', {includeHiddenElements: true})).toBeTruthy();
  expect(screen.getByText('Attributes')).toBeTruthy();
  expect(screen.getByText('Talent: +20 Damage')).toBeTruthy();
});

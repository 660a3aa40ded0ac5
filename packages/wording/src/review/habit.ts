import type {ReviewFacts} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';

export function sayHabitAndLeaks({
  habits,
}: ReviewFacts): Pick<
  ReviewContent,
  'leaks' | 'habitKind' | 'habitPlan' | 'habit'
> {
  return habits;
}

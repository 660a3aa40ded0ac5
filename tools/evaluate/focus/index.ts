import type {RealMatch} from '../../data/realMatches';
import {historiesOf} from '../../fit/habits/histories';
import {reportOnFocus} from './focusReport';

export function evaluateFocus(real: RealMatch[]): boolean {
  return reportOnFocus(historiesOf(real));
}

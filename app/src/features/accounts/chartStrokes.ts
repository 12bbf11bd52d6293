import type { ColorName } from '../../ui';

export interface ChartStroke {
  color: ColorName;
  width: number;
  dashes?: number[];
}

export const BALANCE_STROKE: ChartStroke = { color: 'savings', width: 2.2 };
export const NET_DEPOSITS_STROKE: ChartStroke = { color: 'outline', width: 1.2, dashes: [3, 4] };

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BoardScan } from '../database/boardScans';
import type { Game } from '../database/games';
import type { QueryInput, QueryTool } from '../database/queries';

export interface WordDetailParams {
  word: string;
  /** Defaults to the active dictionary. */
  dictionaryId?: string;
  /** Added to the sum of the tile values. */
  bingoBonus?: number;
  /** The indexes of the letters that come from blanks. */
  blankPositions?: readonly number[];
}

/** A search tool optionally starts with an input, such as one from History. */
export type RouteParams = Record<QueryTool, QueryInput | undefined> & {
  home: undefined;
  dailyFive: undefined;
  /** With `game`, the photo or the typing continues that game. */
  boardCoach: { game: Game } | undefined;
  boardEditor: { game: Game; beforePlay?: Pick<Game, 'grid' | 'rack'> };
  scan: { scan: BoardScan };
  plays: { gameId: string };
  games: undefined;
  wordDetail: WordDetailParams;
  dictionaryPicker: undefined;
  importList: undefined;
  history: undefined;
  settings: undefined;
  licenses: undefined;
  privacy: undefined;
  paywall: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

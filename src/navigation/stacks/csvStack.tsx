import { type LinkPaths } from '../routes';

export type CsvParamList = Record<never, never>;

export const csvPaths: LinkPaths = {};

export const csvScreens = <></>;

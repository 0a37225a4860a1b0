import { type LinkPaths } from '../routes';

export type CaseParamList = Record<never, never>;

export const casePaths: LinkPaths = {};

export const caseScreens = <></>;

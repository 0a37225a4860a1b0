import { type LinkPaths } from '../routes';

export type QuestionParamList = Record<never, never>;

export const questionPaths: LinkPaths = {};

export const questionScreens = <></>;

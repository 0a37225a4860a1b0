import { type LinkPaths } from '../routes';

export type AccountParamList = Record<never, never>;

export const accountPaths: LinkPaths = {};

export const accountScreens = <></>;

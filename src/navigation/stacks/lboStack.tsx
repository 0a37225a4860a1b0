import { type LinkPaths } from '../routes';

export type LboParamList = Record<never, never>;

export const lboPaths: LinkPaths = {};

export const lboScreens = <></>;

import { type LinkPaths } from '../routes';

export type DealParamList = Record<never, never>;

export const dealPaths: LinkPaths = {};

export const dealScreens = <></>;

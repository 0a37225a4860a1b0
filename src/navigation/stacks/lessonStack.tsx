import { type LinkPaths } from '../routes';

export type LessonParamList = Record<never, never>;

export const lessonPaths: LinkPaths = {};

export const lessonScreens = <></>;

export { palette } from './palette';
export { COLUMN_WIDTH, radius, space, TOUCH_TARGET } from './metrics';
export { FONT_FILES, typeScale, type TextVariant } from './typography';

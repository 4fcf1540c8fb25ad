export { palette } from '@cantera/domain/look/palette';
export { centredColumn, COLUMN_WIDTH, PULSE, radius, space, TABLE_WIDTH, TOUCH_TARGET } from './metrics';
export { FONT_FILES, ICON_FONT, typeScale, type TextVariant } from './typography';

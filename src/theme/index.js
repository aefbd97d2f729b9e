export { FONT_FILES, typefaces } from './fonts'
export * from './metrics'
export { themedStyles, themes } from './themes'

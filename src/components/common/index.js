export { AppText } from './AppText';
export { Icon } from './Icon';
export { Touchable } from './Touchable';

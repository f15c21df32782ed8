import {useSelector} from 'react-redux';
import {themeFor} from '../Styles.js';

export const useTheme = () => themeFor(useSelector((state) => state.settings.colorScheme));

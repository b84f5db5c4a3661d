import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTextColor } from '../../theme/theme.js';

/** Decorative: the control or text beside it carries the label. */
export default function Icon({ name, size = 22, color = 'text', style }) {
    const iconColor = useTextColor(color);
    return (
        <MaterialDesignIcons aria-hidden name={name} size={size} color={iconColor} style={style} />
    );
}

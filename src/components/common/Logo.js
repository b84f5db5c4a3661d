import { Image } from 'react-native';
import logoImage from '../../assets/logo.png';

/** A bell with the noon sun as its crown. */
export default function Logo({ size }) {
    return (
        <Image
            aria-hidden
            source={logoImage}
            fadeDuration={0}
            style={{ width: size, height: size }}
        />
    );
}

import { BlurView } from 'expo-blur';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';

// On iOS and Android these components ignore className until it is mapped to style.
cssInterop(BlurView, { className: 'style' });
cssInterop(Image, { className: 'style' });
cssInterop(LinearGradient, { className: 'style' });

import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADIUS } from '../../constants/theme.js';
import { useTheme } from '../../context/ThemeContext.jsx';
import { getFrameSizePx, MIN_ZOOM, panFrame, zoomFrame } from '../../domain/dog/photoFrame.js';

function CircleGuide({ size }) {
    const { colors } = useTheme();
    const radius = size / 2;
    const squarePath = `M0 0H${size}V${size}H0Z`;
    const circlePath = `M0 ${radius}a${radius} ${radius} 0 1 0 ${size} 0a${radius} ${radius} 0 1 0 ${-size} 0Z`;

    return (
        <Svg width={size} height={size} style={styles.guide}>
            <Path d={squarePath + circlePath} fillRule="evenodd" fill={colors.scrim} />
            <Circle cx={radius} cy={radius} r={radius - 1} fill="none" stroke={colors.onButton} strokeWidth={2} />
        </Svg>
    );
}

/** A square of `size` points that shows `frame`, a shared value, of `image`. Drag and pinch update `frame`. */
export default function PhotoViewport({ image, frame, size }) {
    const pointsPerPixel = size / getFrameSizePx(image, MIN_ZOOM);
    const imageSize = { width: image.width * pointsPerPixel, height: image.height * pointsPerPixel };

    const pan = Gesture.Pan()
        .withTestId('photo-pan')
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            frame.set(panFrame(image, frame.get(), changeX / size, changeY / size));
        });
    const pinch = Gesture.Pinch()
        .withTestId('photo-pinch')
        .onChange(({ scaleChange, focalX, focalY }) => {
            frame.set(zoomFrame(image, frame.get(), scaleChange, focalX / size - 0.5, focalY / size - 0.5));
        });

    const frameStyle = useAnimatedStyle(() => {
        const { centerX, centerY, zoom } = frame.get();
        return {
            transform: [
                { scale: zoom },
                { translateX: (image.width / 2 - centerX) * pointsPerPixel },
                { translateY: (image.height / 2 - centerY) * pointsPerPixel },
            ],
        };
    });

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
            <View
                accessible
                role="img"
                aria-label="Photo in its frame. The buttons below move and zoom it."
                collapsable={false}
                style={[styles.viewport, { width: size, height: size }]}
            >
                <Animated.View style={[imageSize, frameStyle]}>
                    <Image
                        source={{ uri: image.uri }}
                        allowDownscaling={false}
                        cachePolicy="none"
                        style={[imageSize, styles.image]}
                    />
                </Animated.View>
                <CircleGuide size={size} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    viewport: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
    image: { pointerEvents: 'none' },
    guide: { position: 'absolute', pointerEvents: 'none' },
});

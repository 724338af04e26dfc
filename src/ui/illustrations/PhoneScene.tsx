import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Icon, type IconComponent } from '@/ui/Icon';
import { CARD_RADIUS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

const STARS = [
  { cx: 30, cy: 34, r: 2 },
  { cx: 52, cy: 70, r: 1.4 },
  { cx: 164, cy: 14, r: 1.4 },
  { cx: 282, cy: 14, r: 1.6 },
  { cx: 330, cy: 76, r: 2 },
];

function Landscape(): ReactElement {
  const { colors, isDark } = useTheme();
  const skyId = useId();
  const moonColor = isDark ? colors.text : colors.surface;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 350 164" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.luteal} />
            <Stop offset="0.8" stopColor={colors.periodSoft} />
          </LinearGradient>
        </Defs>
        <Rect width={350} height={164} fill={`url(#${skyId})`} />
        <Path d="M302 28a13 13 0 1 0 0 24a13 13 0 0 1 0-24Z" fill={moonColor} />
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={moonColor} />
        ))}
        <Path d="M0 108c50-22 95-22 145-6s110 16 205-10v72H0Z" fill={colors.period} opacity={0.3} />
        <Path d="M0 120c60 14 110 20 170 2s120-26 180-4v46H0Z" fill={colors.period} opacity={0.55} />
        <Path d="M0 138c60-14 115-8 170 5s115 14 180-2v23H0Z" fill={isDark ? colors.accentSoft : colors.accent} />
      </Svg>
    </View>
  );
}

function PhoneShape({ icon }: { icon: IconComponent }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Svg width={72} height={124}>
        <Rect
          x={2}
          y={2}
          width={68}
          height={120}
          rx={15}
          fill={colors.surface}
          stroke={colors.accent}
          strokeWidth={3}
        />
        <Rect x={27} y={9} width={18} height={4} rx={2} fill={colors.accent} />
        <Circle cx={36} cy={54} r={23} fill={colors.accentSoft} />
        <Path d="M19 91h34M26 101h20" stroke={colors.border} strokeWidth={5} strokeLinecap="round" />
      </Svg>
      <View style={{ position: 'absolute', left: 23, top: 41 }}>
        <Icon icon={icon} size={26} color="accent" />
      </View>
    </View>
  );
}

function FileShape({ icon }: { icon: IconComponent }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Svg width={64} height={80}>
        <Path
          d="M12 2h31l19 19v47a10 10 0 0 1-10 10H12A10 10 0 0 1 2 68V12A10 10 0 0 1 12 2Z"
          fill={colors.surface}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d="M43 2v12a7 7 0 0 0 7 7h12Z" fill={colors.accent} />
      </Svg>
      <View style={{ position: 'absolute', left: 19, top: 32 }}>
        <Icon icon={icon} size={26} color="accent" />
      </View>
    </View>
  );
}

function ArrowShape(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={40} height={20}>
      <Path
        d="M3 10h1M12 10h1M21 10h15M29 3l7 7l-7 7"
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

type PhoneSceneProps = { icon: IconComponent; file?: { icon: IconComponent; direction: 'outgoing' | 'incoming' } };

/** A banner of a phone that shows `icon`, optionally with a file that leaves or enters it. */
export function PhoneScene({ icon, file }: PhoneSceneProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.banner, { flexDirection: file?.direction === 'incoming' ? 'row-reverse' : 'row' }]}
    >
      <Landscape />
      <PhoneShape icon={icon} />
      {file && (
        <>
          <View>
            <ArrowShape />
          </View>
          <FileShape icon={file.icon} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 164,
    marginBottom: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
});

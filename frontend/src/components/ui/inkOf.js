const PLAIN_INKS = { soft: 'inkSoft', muted: 'inkMuted', onFill: 'onFill' };

/** The colour of text or an icon: one of the theme's tones, a plain ink, or by default the strongest ink. */
export const inkOf = (colors, tone) => colors.tones[tone]?.ink ?? colors[PLAIN_INKS[tone] ?? 'ink'];

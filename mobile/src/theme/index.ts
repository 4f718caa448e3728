export const colors = {
  ink: '#023047',
  inkMuted: '#55565A',
  page: '#023047',
  surface: '#FAFAF8',
  field: '#FFFFFF',
  fieldBorder: '#7F7C7F',
  rule: '#E7E7E7',
  onDark: '#FFFFFF',
  onDarkMuted: '#8DC9E5',
  card: 'rgba(255, 255, 255, 0.1)',
  cardBorder: 'rgba(255, 255, 255, 0.15)',
  selection: '#219DBB',
  active: '#FA8400',
  warning: '#FFB603',
  good: '#9BE3A8',
  danger: '#B3261E',
  scrim: 'rgba(0, 0, 0, 0.5)',
  savedFill: 'rgba(33, 157, 187, 0.3)',
  draftFill: 'rgba(250, 132, 0, 0.25)',
  halo: 'rgba(255, 255, 255, 0.35)',
} as const;

/** The fonts' PostScript names, which are the only ones that iOS's own controls look up. */
export const fonts = { regular: 'RobotoSlab-Regular', bold: 'RobotoSlab-Bold' } as const;

export const fontSizes = { title: 24, heading: 18, body: 16, detail: 14, caption: 12 } as const;

/** How far the phone's large-text setting enlarges text: `bar` is for what shares a row or lies over the map. */
export const maxTextScale = { page: 1.6, bar: 1.2 } as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const radius = 8;

/** The least width and height of anything that can be tapped. */
export const touchTarget = 48;

export const raised = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.25)' } as const;

/** Fills a phone's width, and stays readable on a tablet or a desk. */
export const column = { alignSelf: 'center', width: '100%', maxWidth: 560 } as const;

/** The frame of a form's field. */
export const fieldBox = {
  minHeight: touchTarget,
  paddingHorizontal: space.m,
  paddingVertical: space.s,
  borderWidth: 1,
  borderColor: colors.fieldBorder,
  borderRadius: radius,
  backgroundColor: colors.field,
} as const;

export type Tone = 'neutral' | 'success' | 'info' | 'warning' | 'danger' | 'accent';

/** `text` has a contrast of at least 4.5:1 on `tint`, `surface` and `background`. */
interface ToneColors {
  text: string;
  tint: string;
  border: string;
}

/** The same in both schemes: the header and the camera are always dark. */
const fixedColors = {
  onHeader: '#FFFFFF',
  onHeaderMuted: '#CBD3DB',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  headerSuccess: '#A5D6A7',
  headerWarning: '#FFB74D',
  headerDanger: '#FFAB9F',
  navy: '#2C3E50',
  camera: '#141B23',
  cameraScrim: 'rgba(0, 0, 0, 0.55)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  switchThumb: '#FFFFFF',
};

const light = {
  ...fixedColors,
  header: '#2C3E50',
  toast: '#1A252F',
  background: '#F4F5F7',
  surface: '#FFFFFF',
  fill: '#E9ECF0',
  raisedFill: '#FFFFFF',
  border: '#E4E7EB',
  controlBorder: '#8793A1',
  text: '#1A222C',
  textSecondary: '#55606E',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  selected: '#2C3E50',
  onSelected: '#FFFFFF',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.06)',
  tones: {
    neutral: { text: '#48535F', tint: '#EDEFF2', border: '#D5DAE0' },
    success: { text: '#1B5E20', tint: '#E8F5E9', border: '#A5D6A7' },
    info: { text: '#1259A8', tint: '#E6F0FB', border: '#B7D3F2' },
    warning: { text: '#934300', tint: '#FFF3DF', border: '#F5CF94' },
    danger: { text: '#B3261E', tint: '#FDECEA', border: '#F3BBB5' },
    accent: { text: '#5B3CA8', tint: '#EFEAFB', border: '#B7A8DE' },
  } satisfies Record<Tone, ToneColors>,
};

export type Colors = typeof light;

const dark: Colors = {
  ...fixedColors,
  header: '#223142',
  toast: '#3A4959',
  background: '#10161D',
  surface: '#1B242E',
  fill: '#2A3541',
  raisedFill: '#46566A',
  border: '#2C3844',
  controlBorder: '#74828F',
  text: '#EEF2F6',
  textSecondary: '#AAB6C2',
  primary: '#7BCB80',
  onPrimary: '#0C2410',
  selected: '#D5E0EB',
  onSelected: '#16202B',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  tones: {
    neutral: { text: '#C3CDD7', tint: '#2A3541', border: '#3E4B59' },
    success: { text: '#9EDBA2', tint: '#1C3523', border: '#35673C' },
    info: { text: '#9CC8F7', tint: '#1A3049', border: '#2F5580' },
    warning: { text: '#FFC978', tint: '#3B2D14', border: '#715521' },
    danger: { text: '#FFB0A8', tint: '#42201F', border: '#7C3833' },
    accent: { text: '#CBBAFA', tint: '#2E2749', border: '#6354A0' },
  },
};

export const colorSchemes = { light, dark };

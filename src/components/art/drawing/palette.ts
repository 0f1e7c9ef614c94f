import type {Shading} from '../../../types/drawing';

export const INK: string = '#24163F';
export const WHITE = '#FFFFFF';
export const BLUSH = '#FF6F91';
export const MOUTH = '#6B1D45';

export const ORANGE: Shading = ['#FF9433', '#E2661A'];
export const TEAL: Shading = ['#26CDB8', '#0E988F'];
export const GOLD: Shading = ['#FFD84D', '#F0A422'];
export const SNOW: Shading = ['#FFFFFF', '#C9C8EC'];
export const CREAM: Shading = ['#FFF5DF', '#F0D3B8'];
export const LILAC: Shading = ['#BBA8FF', '#907AEB'];
export const VIOLET: Shading = ['#8B5CF6', '#6535CE'];
export const PINK: Shading = ['#FF9CC8', '#EC63A4'];
export const SKY: Shading = ['#8CDEFF', '#45AEEE'];
export const BLUE: Shading = ['#5B93FA', '#3A63D6'];
export const GREEN: Shading = ['#4FD27C', '#27A25E'];
export const LIME: Shading = ['#BDEE62', '#84C93C'];
export const CORAL: Shading = ['#FF8672', '#EB5A5A'];
export const WOOD: Shading = ['#F3C98B', '#D9A35F'];
export const SLATE: Shading = ['#5B5796', '#403A73'];
export const BROWN: Shading = ['#B4744A', '#8A4F31'];

export const FAIR_SKIN: Shading = ['#FFD9B8', '#F2B48F'];
export const TAN_SKIN: Shading = ['#EBB080', '#D38E5F'];

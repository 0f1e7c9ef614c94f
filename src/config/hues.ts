import type {Hue} from '../types/hue';

/** The palette of the pictures on the mirror, tracing and chart boards. */
export const HUES: Record<Hue, {light: string; fill: string; dark: string}> = {
  pink: {light: '#FBCFE8', fill: '#F472B6', dark: '#9D174D'},
  orange: {light: '#FED7AA', fill: '#FB923C', dark: '#9A3412'},
  yellow: {light: '#FEF9C3', fill: '#FDD835', dark: '#A16207'},
  green: {light: '#BBF7D0', fill: '#4ADE80', dark: '#166534'},
  blue: {light: '#BAE6FD', fill: '#38BDF8', dark: '#075985'},
  violet: {light: '#DDD6FE', fill: '#9567F5', dark: '#4C1D95'},
  brown: {light: '#DDB58F', fill: '#A9693B', dark: '#5A3213'},
};

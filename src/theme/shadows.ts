export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.16)' },
};

/** `PROOF=long` runs each proof at the size that the docs report. */
export const isLong = process.env.PROOF === 'long';

export const sized = (short, long) => (isLong ? long : short);

export const SEED = Number(process.env.PROOF_SEED ?? 20270105);

export const TIME_LIMIT = sized(600_000, 3_600_000);

/** "1 item", "2,000 items". */
export const counted = (count: number, noun: string) =>
  `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;

/** The parts that are there, on one line: "Red Toyota · Bay 2". */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

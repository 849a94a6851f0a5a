// Seven or more digits of any script, however people space them. A long number that is no phone
// is hidden too, which costs less than a leak.
const PHONE_LIKE = /[+＋]?[(（]?\p{Nd}(?:[\s\p{Pd}\p{Cf}()./_·−（）]{0,3}\p{Nd}){6,}/gu;

const HIDDEN = '[number hidden]';

export const maskPhones = (text: string) => text.replace(PHONE_LIKE, HIDDEN);

export function firstName(name: string): string {
  const [first] = name
    .replace(PHONE_LIKE, ' ')
    .trim()
    .split(/[\s,]+/);
  return first || 'Customer';
}

const digitsOf = (text: string) => text.replace(/\P{Nd}/gu, '');

/** Some countries' plates are seven or eight digits, so only a longer run, or their own number, is hidden. */
export function maskPlate(plate: string, customerPhone: string): string {
  return plate.replace(PHONE_LIKE, (run) => {
    const digits = digitsOf(run);
    return digits.length > 8 || digitsOf(customerPhone).endsWith(digits) ? HIDDEN : run;
  });
}

/** An address is full of digits, such as a ZIP+4, so the bar is ten of them, or the store's own number. */
export function maskBusinessText(text: string, storePhone: string): string {
  return text.replace(PHONE_LIKE, (run) => {
    const digits = digitsOf(run);
    return digits.length > 9 || digitsOf(storePhone).endsWith(digits.slice(-7)) ? HIDDEN : run;
  });
}

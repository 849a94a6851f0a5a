const formats = new Map<string, Intl.DateTimeFormat>();

/** From Intl, so that orders do not wait for the zone data. Swedish writes `YYYY-MM-DD HH:mm`. */
export function dayAndTime(timeZone: string, at: number): string {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', { dateStyle: 'short', timeStyle: 'short', timeZone });
  formats.set(timeZone, format);
  return format.format(at);
}

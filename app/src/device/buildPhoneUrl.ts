/** Drops an extension, whose digits would otherwise be dialled as part of the number. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[a-z#,].*/i, '').replace(/[^\d+]/g, '')}`;
}

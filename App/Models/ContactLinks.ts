/** Drops separators, and the trunk prefix of `+49 (0)561 …`, which must not be dialled. */
export function getPhoneUrl(phone: string): string {
  const number = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

/** Encodes the address, so that `?` or `&` in it adds no header to the mail. */
export function getMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

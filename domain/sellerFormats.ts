// The details are stored as digits. A number that matches no Korean pattern is returned unchanged.

export function formatPhoneNumber(digits: string): string {
  return digits
    .replace(/^(02|050\d|0\d{2})(\d{3,4})(\d{4})$/, '$1-$2-$3')
    .replace(/^(1\d{3})(\d{4})$/, '$1-$2');
}

export function formatRegistrationNumber(digits: string): string {
  return digits.replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');
}

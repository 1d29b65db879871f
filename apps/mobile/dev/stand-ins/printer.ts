import { A4_PAGE_RULE, type Printer } from '@/infrastructure/ports/pdf';

export const printer: Printer = {
  pageRule: A4_PAGE_RULE,

  async printToFile(html) {
    const response = await fetch(String(process.env.EXPO_PUBLIC_PRINT_URL), {
      method: 'POST',
      body: html,
    });
    if (!response.ok) throw new Error(`The print server answered ${response.status}.`);
    return URL.createObjectURL(await response.blob());
  },
};

import type {Language} from '@stockslip/core/text/languages';

type Wording = (
  code: string,
  minutes: number,
) => {subject: string; text: string};

export const signInMessage: Record<Language, Wording> = {
  en: (code, minutes) => ({
    subject: `${code} is your Stockslip code`,
    text: `${code} is your Stockslip sign-in code. It works once, within ${minutes} minutes. Don't share it. If you didn't ask for it, ignore this message.`,
  }),
  zh: (code, minutes) => ({
    subject: `${code} 是您的 Stockslip 验证码`,
    text: `${code} 是您的 Stockslip 登录验证码，${minutes} 分钟内有效，仅可使用一次，请勿告诉他人。如非本人操作，请忽略。`,
  }),
  es: (code, minutes) => ({
    subject: `${code} es tu código de Stockslip`,
    text: `${code} es tu código de acceso a Stockslip. Sirve una vez, durante ${minutes} minutos. No lo compartas. Si no lo pediste, ignora este mensaje.`,
  }),
};

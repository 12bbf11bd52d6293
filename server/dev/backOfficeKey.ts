/** Only the development and test servers accept it. Send it as `Authorization: Bearer <key>`. */
export const DEV_BACK_OFFICE_KEY = 'dev-back-office-key';

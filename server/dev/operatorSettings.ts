/** The settings that production requires from its operator. The fake mailer ignores `SMTP_URL`. */
export const DEV_OPERATOR_SETTINGS = {
  OPERATOR_NAME: 'Brickorbit Development',
  SUPPORT_EMAIL: 'support@brickorbit.example',
  SMTP_URL: 'smtp://mail.brickorbit.example',
};

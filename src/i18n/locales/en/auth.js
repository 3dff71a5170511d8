export default {
  fields: {
    email: 'Email',
    emailPlaceholder: 'name@example.com',
    password: 'Password',
    newPassword: 'New password',
    newPasswordHint: 'At least {{count}} characters.',
    code: 'Code',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
  },
  validation: {
    emailRequired: 'Enter your email.',
    emailInvalid: 'Enter an email like name@example.com.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least {{count}} characters.',
    passwordTooLong: 'This password is too long.',
    codeRequired: 'Enter the digits from the email.',
    codeRejected:
      'This code is wrong or has expired. Check it, or send a new one.',
  },
  signIn: {
    tagline: 'Forecasts and briefings for your markets',
    title: 'Sign in',
    submit: 'Sign in',
    forgotPassword: 'Forgot password',
    invitation: 'I have an invitation code',
    accountNote: 'Accounts are issued by your provider.',
    wrongCredentials: 'Email or password incorrect.',
    sessionExpired: 'Your session has ended. Sign in again to continue.',
    passwordSaved: 'Your password is saved. Sign in with it to continue.',
  },
  forgotPassword: {
    title: 'Forgot password',
    heading: 'Get a code by email',
    message:
      'Enter the email of your account. We’ll send a one-time code for setting a new password.',
    submit: 'Send code',
    haveCode: 'I already have a code',
  },
  setPassword: {
    title: 'Set your password',
    existingCode: {
      heading: 'Enter your code',
      message:
        'Use the code from your invitation or password email, then choose a password.',
    },
    codeSent: {
      heading: 'Check your email',
      message:
        'If there is an account for this email, a code is on its way. A new password signs you out on other devices.',
    },
    submit: 'Save password',
    resend: 'Send a new code',
    resent: 'If there is an account for this email, a new code is on its way.',
  },
  noAccess: {
    title: 'No active access',
    message:
      'Your account has no markets yet, or your access has ended. Contact your provider to activate it.',
    checkAgain: 'Check again',
    unchanged: 'Your access hasn’t changed yet.',
  },
};

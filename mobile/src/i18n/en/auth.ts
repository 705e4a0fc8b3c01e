export const auth = {
  signIn: {
    headline: 'Keep every build, in 3D',
    description: 'A few photos become a model you can spin, share and place in your room.',
    button: 'Sign in',
    offline: 'Connect to sign in.',
    legal:
      'By signing in you accept the <terms>Terms</terms> and <privacy>Privacy\u00A0policy</privacy>.',
  },
  accountLoading: {
    errorTitle: "Your account didn't load",
    signOut: 'Sign out',
  },
} as const;

export const accountText = {
  displayName: 'Display name',
  editDisplayName: 'Edit display name',
  displayNameHint: 'Never shown to finders',
  displayNameRequired: 'Enter a name',
  displayNameSaved: 'Name saved',
  yourData: 'Your data',
  signOut: 'Sign out',
  signOutDialog: (unsentCount: number) => ({
    title: 'Sign out and lose unsent changes?',
    message: `${unsentCount === 1 ? '1 change hasn’t' : `${unsentCount} changes haven’t`} been sent yet. Signing out erases everything on this phone.`,
    confirmLabel: 'Sign out anyway',
  }),
} as const

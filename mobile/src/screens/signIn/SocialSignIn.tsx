export const SocialSignIn: (props: { provider: string }) => null = () => null;

import { colors } from '@/config/theme';

export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackParamList } from '@/constants/routes';
import { TopicScreen } from '@/features/library/screens/topic-screen';
import { OnboardingScreen } from '@/features/onboarding/screens/onboarding-screen';
import { LevelProblemsScreen } from '@/features/problem-list/screens/level-problems-screen';
import { MissedProblemsScreen } from '@/features/problem-list/screens/missed-problems-screen';
import { SequenceEndScreen } from '@/features/problem-list/screens/sequence-end-screen';
import { TagProblemsScreen } from '@/features/problem-list/screens/tag-problems-screen';
import { AnswersScreen } from '@/features/result/screens/answers-screen';
import { ExplanationScreen } from '@/features/result/screens/explanation-screen';
import { ResultScreen } from '@/features/result/screens/result-screen';
import { ReviewScreen } from '@/features/review/screens/review-screen';
import { AboutScreen } from '@/features/settings/screens/about-screen';
import { LicenseScreen } from '@/features/settings/screens/license-screen';
import { ScoringScreen } from '@/features/settings/screens/scoring-screen';
import { WordingQuizScreen } from '@/features/wording-quiz/screens/wording-quiz-screen';
import { usePreferences } from '@/providers/preferences-provider';
import { useTheme } from '@/providers/theme-provider';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

/** Every route is a card, because a natively presented modal would cover sheets and toasts. */
export function RootNavigator(): ReactNode {
  const { hasCompletedOnboarding } = usePreferences().preferences;
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          // iOS 26 swipes back from anywhere by default, which conflicts with scrolling a diff.
          fullScreenGestureEnabled: false,
        }}
      >
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="LevelProblems" component={LevelProblemsScreen} />
            <Stack.Screen name="MissedProblems" component={MissedProblemsScreen} />
            <Stack.Screen name="TagProblems" component={TagProblemsScreen} />
            <Stack.Screen name="Topic" component={TopicScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="Answers" component={AnswersScreen} />
            <Stack.Screen name="Explanation" component={ExplanationScreen} />
            <Stack.Screen name="SequenceEnd" component={SequenceEndScreen} />
            <Stack.Screen name="WordingQuiz" component={WordingQuizScreen} />
            <Stack.Screen name="Scoring" component={ScoringScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="License" component={LicenseScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

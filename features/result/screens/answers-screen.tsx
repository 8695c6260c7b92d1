import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import { Button } from '@/components/ui/button';
import type { RouteProps } from '@/constants/routes';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useProblem } from '@/providers/content-context';

import { AnnotatedFile } from '../components/annotated-file';
import { createLineAnnotations } from '../line-annotations';

export function AnswersScreen({ route: { params } }: RouteProps<'Answers'>): ReactNode {
  const problem = useProblem(params.problemId);
  const navigation = useStackNavigation();
  const annotations = createLineAnnotations(problem, params.flags);

  return (
    <StackScreen
      title="Answers"
      footer={<Button label="Explanation" onPress={() => navigation.push('Explanation', params)} />}
    >
      <ScreenScrollView isEdgeToEdge>
        {problem.files.map((file) => (
          <AnnotatedFile key={file.path} file={file} annotations={annotations} />
        ))}
      </ScreenScrollView>
    </StackScreen>
  );
}

import { useMemo } from 'react';

import { usePostList } from './usePostList';
import { useReloadOnCountChange } from './useReloadOnCountChange';

/** Lists the ids of a request's answers, oldest first, and follows its live `answerCount`. */
export function useAnswers({ id, answerCount }) {
  const answers = usePostList({ source: 'answers', sourceId: id }, { gcTime: 0 });
  const queryKey = useMemo(() => ['posts', 'answers', id], [id]);
  useReloadOnCountChange(answers, queryKey, answerCount);
  return answers;
}

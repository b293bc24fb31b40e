import { getBookDirection, type LessonDetail, type TextbookView } from '@sunbula/core';
import clsx from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/components/ui/Overlay';
import { View } from '@/components/ui/View';
import { useActiveChild } from '@/lib/hooks/use-active-child';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import { useTranslation } from '@/lib/hooks/use-translation';
import { getSubjectsOptions } from '@/lib/queries/options';
import { useServices } from '@/lib/services';
import { PageViewport } from './PageViewport';
import { useViewer } from './use-viewer';
import { ViewerHeader } from './ViewerHeader';
import { ViewerToolbar } from './ViewerToolbar';

const EDGE_PADDING = 8;

interface TextbookOverlayProps {
  lesson: LessonDetail;
  view: TextbookView;
  onClose(): void;
}

function TextbookViewer({ lesson, view, onClose }: TextbookOverlayProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const viewer = useViewer(view);
  const { api, queryClient } = useServices();
  // The lesson screen has loaded the subjects. Another observer would refetch them on every opening.
  const subjects = queryClient.getQueryData(getSubjectsOptions(api, useActiveChild().grade).queryKey);
  const subjectName = useSubjectName(subjects?.find(({ id }) => id === lesson.subjectId));

  const page = view.pages[viewer.pageIndex];
  if (!page) throw new RangeError(`pageIndex ${viewer.pageIndex} is outside view.pages`);
  const bookTitle = (!page.isSample && lesson.textbookTitle) || subjectName || t('textbook.open');
  const title =
    page.printedPage === null
      ? bookTitle
      : t('textbook.titleWithPage', { title: bookTitle, page: page.printedPage });
  const bookDirection = getBookDirection(lesson.subjectId);
  const isLandscape = width > height;

  return (
    <View
      testID="textbook-overlay"
      onAccessibilityEscape={onClose}
      className={clsx('flex-1 gap-2 bg-viewer', isLandscape && 'flex-row')}
      style={{
        paddingTop: insets.top + EDGE_PADDING,
        paddingBottom: insets.bottom + EDGE_PADDING,
        paddingHorizontal: Math.max(insets.left, insets.right) + EDGE_PADDING,
      }}
    >
      <StatusBar style="light" />
      <View className="flex-1 gap-2">
        <ViewerHeader title={title} page={page} isLandscape={isLandscape} onClose={onClose} />
        <PageViewport view={view} viewer={viewer} bookDirection={bookDirection} pageLabel={title} />
      </View>
      <ViewerToolbar view={view} viewer={viewer} bookDirection={bookDirection} isVertical={isLandscape} />
    </View>
  );
}

export function TextbookOverlay(props: TextbookOverlayProps) {
  const { t } = useTranslation();
  return (
    <Overlay label={t('textbook.open')} onClose={props.onClose}>
      <TextbookViewer {...props} />
    </Overlay>
  );
}

import {useNavigation} from '@react-navigation/native';
import {mapKeys} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {deletePaper, readPaperNow} from '../../api/papers';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import {useAction} from '../../hooks/useAction';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import {isDoubleTap} from '../../utils/isDoubleTap';
import RecordFiles from '../files/RecordFiles';
import ReviewFields from '../scan/ReviewFields';
import {DOCUMENT_READINGS, confidenceOf} from '../scan/readings';
import {useReview} from '../scan/useReview';
import Proposal from './Proposal';
import {useFiling} from './useFiling';
import {usePaperWords} from './usePaperWords';
import {usePaperScan, usePapers} from './useTray';

/** A wrong expiry costs a renewal, so that one needs the reader to be sure. */
const startsTicked = (name, reading) =>
  name === 'expiryDate'
    ? confidenceOf(reading) === 'high'
    : confidenceOf(reading) !== 'low';

function PaperPage({paper, left, filing, isValid = true, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const write = useWrite();
  const act = useAction(action => action.onPress());
  // Only a file that is nowhere else is worth a question.
  const isOnlyHere = paper.fileKey && !paper.filedOnId;
  const discard = {
    icon: 'trash-can-outline',
    color: 'danger',
    title: t('tray.discard'),
    onPress: async () =>
      (!isOnlyHere ||
        (await sheets.confirm({
          title: t('common.deleteNamed', paper),
          confirm: t('tray.discard'),
        }))) &&
      write(deletePaper, paper.id),
  };
  const ways = paper.fileKey
    ? [filing.main, ...filing.others].map(way => ({...way, disabled: !isValid}))
    : [];
  const [main, ...others] = isOnlyHere
    ? [...ways, discard]
    : [discard, ...ways];

  return (
    <Screen
      title={t('tray.left', {count: left})}
      subtitle={paper.name}
      actions={[
        {
          title: t('tray.skip'),
          onPress: () => navigation.setParams({position: paper.position + 1}),
        },
        others.length > 0 && {
          icon: 'dots-vertical',
          label: t('common.moreActions'),
          onPress: () =>
            act.run({onPress: () => sheets.menu({title: paper.name}, others)}),
        },
      ]}
      footer={
        <Button
          {...main}
          isBusy={act.isRunning}
          onPress={() => isDoubleTap() || act.run(main)}
        />
      }>
      {children}
    </Screen>
  );
}

function ReadPaper({scan, ...page}) {
  const {workspace} = useWorkspace();
  const review = useReview(scan, Object.keys(DOCUMENT_READINGS), startsTicked);
  const filing = useFiling(
    page.paper,
    mapKeys(review.accepted, (_, name) => DOCUMENT_READINGS[name]),
    review.choices.expiryDate.value,
  );
  return (
    <PaperPage {...page} filing={filing} isValid={review.isValid}>
      <ReviewFields
        review={review}
        currency={(filing.document ?? workspace).currency}>
        <Proposal {...filing} />
      </ReviewFields>
    </PaperPage>
  );
}

function UnreadPaper({isBeingRead, ...page}) {
  const {t} = useTranslation();
  const write = useWrite();
  const {paper} = page;
  const {detail} = usePaperWords()(paper);
  const read = useAction(() => write(readPaperNow, paper.id));

  return (
    <PaperPage {...page} filing={useFiling(paper, {})}>
      <Scroll>
        {detail !== '' && <Banner tone="neutral" text={detail} />}
        {Boolean(paper.fileKey) && (
          <>
            <RecordFiles
              record={{id: paper.id, title: paper.name}}
              fileKeys={[paper.fileKey]}
            />
            <Button
              look="outlined"
              icon="line-scan"
              title={t(isBeingRead ? 'scan.reading' : 'scan.title')}
              isBusy={isBeingRead || read.isRunning}
              onPress={read.run}
            />
          </>
        )}
      </Scroll>
    </PaperPage>
  );
}

function Paper(page) {
  const {result} = page.paper;
  const {data, error, isLoading} = usePaperScan(page.paper);
  // With no signal, the list still has the values.
  const scan =
    data ?? (error && result && {state: 'done', result, dates: [], pages: []});
  return scan?.state === 'done' ? (
    <ReadPaper {...page} scan={scan} />
  ) : (
    <UnreadPaper
      {...page}
      isBeingRead={isLoading || scan?.state === 'pending'}
    />
  );
}

/** Shows the first paper from a `position` on, so filing one brings up the next. */
export default function PaperScreen({navigation, route}) {
  const {t} = useTranslation();
  const query = usePapers();
  const left =
    query.data?.filter(({position}) => position >= route.params.position) ?? [];

  return left.length > 0 ? (
    <Paper key={left[0].id} paper={left[0]} left={left.length} />
  ) : (
    <Screen title={t('common.screens.Tray')}>
      <Scroll>
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon="check-circle-outline"
              title={t('tray.done')}
              action={{
                title: t('common.goBack'),
                onPress: () => navigation.goBack(),
              }}
            />
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}

import {
  LIMITED_THINGS,
  PLAN_IDS,
  largerPlan,
  limitOf,
} from '@foredue/domain/plans';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {fetchPlan} from '../../api/workspaces';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import Meter from '../../components/Meter';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Section from '../../components/Section';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {joined, useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useDevice} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';
import {confirmPurchase, purchaseFor} from '../../stores/purchases';
import {space} from '../../styles/theme';

function Usage({plan: {planId, usage}}) {
  const {t} = useTranslation();
  return (
    <Card isPadded>
      {LIMITED_THINGS.map(thing => {
        const used = usage[thing];
        const limit = limitOf(planId, thing);
        return (
          <View key={thing} accessible style={styles.usage}>
            <View style={styles.line}>
              <Text variant="small" style={styles.name}>
                {t(`plan.things.${thing}`)}
              </Text>
              <Text variant="label">
                {t(limit === Infinity ? 'plan.usedOfAny' : 'plan.usedOf', {
                  used,
                  limit,
                })}
              </Text>
            </View>
            <Meter
              share={used / limit}
              color={used >= limit ? 'warningMark' : 'primary'}
            />
          </View>
        );
      })}
    </Card>
  );
}

function Offer({planId, price, isCurrent, buy}) {
  const {t} = useTranslation();
  const name = t(`plan.names.${planId}`);
  const limits = LIMITED_THINGS.map(thing => {
    const count = limitOf(planId, thing);
    return count === Infinity
      ? t(`plan.unlimited.${thing}`)
      : t(`plan.counts.${thing}`, {count});
  });
  return (
    <Card isPadded>
      <View style={styles.line}>
        <Text variant="heading" style={styles.name}>
          {name}
        </Text>
        {isCurrent && <Tag tone="success" title={t('plan.current')} />}
        {price && <Text variant="label">{t('plan.perMonth', {price})}</Text>}
      </View>
      <Text variant="small" color="muted">
        {joined(...limits)}
      </Text>
      {buy && price && (
        <Button
          title={t('plan.buy', {name})}
          disabled={buy.isRunning}
          onPress={() => buy.run(planId)}
        />
      )}
    </Card>
  );
}

function Offers({plan}) {
  const {t} = useTranslation();
  const device = useDevice();
  const {billing} = device;
  const {workspace, can} = useWorkspace();
  const isOwner = can('manageWorkspace');
  const write = useWrite();
  const {data: products} = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
  });

  async function record(entitlement) {
    const {planId} = await write(confirmPurchase, device, entitlement);
    showToast(t('plan.nowOn', {name: t(`plan.names.${planId}`)}));
  }
  const buy = useAction(async planId => {
    const {outcome, entitlement} = await purchaseFor(
      device,
      workspace.id,
      planId,
    );
    return outcome === 'granted'
      ? record(entitlement)
      : showToast(t(`plan.${outcome}`));
  });
  const restore = useAction(async () => {
    const entitlement = await billing.restore();
    return entitlement
      ? record(entitlement)
      : showToast(t('plan.nothingToRestore'));
  });

  return (
    products?.length > 0 && (
      <Section title={t('plan.plans')}>
        {!isOwner && (
          <Banner
            tone="primary"
            text={t('plan.askOwner', {names: plan.ownerNames.join(', ')})}
          />
        )}

        {PLAN_IDS.map(planId => (
          <Offer
            key={planId}
            planId={planId}
            price={products?.find(product => product.planId === planId)?.price}
            isCurrent={planId === plan.planId}
            buy={
              isOwner && largerPlan(plan.planId, planId) !== plan.planId && buy
            }
          />
        ))}
        {isOwner && (
          <Button
            look="outlined"
            title={t('plan.restore')}
            isBusy={restore.isRunning}
            onPress={restore.run}
          />
        )}
      </Section>
    )
  );
}

/** `reason` says which limit led here. */
export default function PlanScreen({route}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {workspace} = useWorkspace();
  const query = useServerQuery(['plan'], fetchPlan);
  const {planId = workspace.planId, endsAt} = query.data ?? {};
  const [planOnArrival] = useState(workspace.planId);
  return (
    <Screen
      title={t('common.screens.Plan')}
      subtitle={joined(
        t(`plan.names.${planId}`),
        endsAt && t('plan.paidUntil', {date: format.dayOf(endsAt)}),
      )}>
      <Scroll>
        {route.params?.reason && workspace.planId === planOnArrival && (
          <Banner text={route.params.reason} />
        )}
        <Loaded query={query}>
          {plan => (
            <>
              <Usage plan={plan} />
              <Offers plan={plan} />
            </>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  usage: {gap: space.xs, paddingBottom: space.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  name: {flex: 1},
});

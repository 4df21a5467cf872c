import { AddCircleIcon } from '@solar-icons/react-native/bold/add-circle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBranchIcon } from '@/components/branches/branch-icon';
import { BranchMenu } from '@/components/branches/branch-menu';
import { BranchNameSheet } from '@/components/branches/branch-name-sheet';
import { PRO_FEATURES } from '@/components/pro/pro-features';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { AUTOMATIC_BRANCH_THRESHOLD } from '@/domain/branches/branch';
import { createKindGroup, type BranchGroup } from '@/domain/branches/branch-groups';
import { COLLECTION_KINDS, isCollectionKind } from '@/domain/collections';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { BranchOverview } from '@/hooks/use-branch-overview';
import { useWorkflow } from '@/hooks/use-workflow';
import { createBranch } from '@/workflows/branch-commands';

function BranchRow({ group }: { group: BranchGroup }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <SettingsRow
          {...getBranchIcon(group)}
          label={group.name}
          value={formatLeafCount(group.leaves.length)}
          trailing={group.isCustom ? null : undefined}
          onPress={() => navigation.navigate('Branch', { branchId: group.id })}
        />
      </View>
      {group.isCustom && <BranchMenu group={group} variant="plain" />}
    </View>
  );
}

function renderRow(group: BranchGroup): ReactNode {
  return <BranchRow key={group.id} group={group} />;
}

/** Lists every branch, which also makes it the screen reader's alternative to the tree. */
export function BranchDirectory({ leaves, groups }: BranchOverview): ReactNode {
  const navigation = useAppNavigation();
  const [isNamingBranch, setIsNamingBranch] = useState(false);
  const runCreateBranch = useWorkflow(createBranch);
  const otherGroups = groups.filter(({ id, isCustom }) => !isCustom && !isCollectionKind(id));
  return (
    <>
      <SettingsGroup title="Collections">
        {COLLECTION_KINDS.map((kind) => renderRow(createKindGroup(kind, leaves)))}
        <SettingsRow
          icon={PRO_FEATURES.quickAccess.icon}
          iconColor={PRO_FEATURES.quickAccess.iconColor}
          label="Codes and Wi-Fi"
          onPress={() => navigation.navigate('QuickAccess')}
        />
      </SettingsGroup>
      <SettingsGroup
        title="Your own branches"
        footnote="For passwords, documents or anything to keep. Notes on them never fall by themselves."
      >
        {groups.filter((group) => group.isCustom).map(renderRow)}
        <SettingsRow
          icon={AddCircleIcon}
          label="New branch"
          trailing={null}
          onPress={() => setIsNamingBranch(true)}
        />
      </SettingsGroup>
      {otherGroups.length > 0 && (
        <SettingsGroup
          title="The rest of the tree"
          footnote={`A kind grows its own branch once it has ${AUTOMATIC_BRANCH_THRESHOLD} leaves. Until then they hang on the main branch.`}
        >
          {otherGroups.map(renderRow)}
        </SettingsGroup>
      )}
      {isNamingBranch && (
        <BranchNameSheet
          submitLabel="Create branch"
          onSubmit={runCreateBranch}
          onClose={() => setIsNamingBranch(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
});

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ListRow } from '~/atoms/lists/ListRow';
import { PagedList } from '~/components/layout/PagedList';
import { Screen } from '~/components/layout/Screen';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { LicenseSheet } from '~/components/settings/LicenseSheet';
import { ListNote } from '~/components/settings/ListNote';
import type { RootScreenProps } from '~/navigation/routes';
import { spacing } from '~/styles/theme';

import licenses from '../../../assets/licenses.json';

type LicensedPackage = (typeof licenses.packages)[number];

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'licenses' });
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <PagedList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={<ListNote text={t('note')} />}
        renderItem={({ item }) => (
          <PackageRow
            label={item.name}
            description={item.license}
            onPress={() => setSelectedPackage(item)}
          />
        )}
      />
      {selectedPackage && (
        <LicenseSheet
          name={selectedPackage.name}
          license={selectedPackage.license}
          text={licenses.texts[selectedPackage.textIndex]}
          onClose={() => setSelectedPackage(null)}
        />
      )}
    </Screen>
  );
}

const PackageRow = styled(ListRow)`
  margin: 0 ${spacing.screen}px;
  padding: 10px 0;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;

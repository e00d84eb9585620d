import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { pickLogo } from '@/store/business/logo-thunks';
import { useAppDispatch } from '@/store/hooks';
import { RADII, useTheme } from '@/theme';

import { useOperation } from '../common/use-operation';
import { Button } from '../ui/button';
import { Field } from '../ui/field';

interface LogoFieldProps {
  /** Empty for no logo. */
  dataUri: string;
  onChange: (dataUri: string) => void;
}

export function LogoField({ dataUri, onChange }: LogoFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const pick = useOperation('Logo not added', async () => {
    const pickedDataUri = await dispatch(pickLogo());
    if (pickedDataUri !== null) onChange(pickedDataUri);
  });

  return (
    <Field label="Logo">
      {dataUri === '' ? (
        <Button
          variant="secondary"
          icon={ImagePlus}
          label="Add your logo"
          isBusy={pick.isPending}
          onPress={pick.run}
        />
      ) : (
        <View style={styles.row}>
          <View
            style={[styles.preview, { backgroundColor: colors.paper, borderColor: colors.divider }]}
          >
            <Image
              accessible
              alt="Your logo"
              source={{ uri: dataUri }}
              resizeMode="contain"
              style={styles.image}
            />
          </View>
          <Button variant="secondary" label="Change" isBusy={pick.isPending} onPress={pick.run} />
          <Button variant="secondary" label="Remove" onPress={() => onChange('')} />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  preview: { flexGrow: 1, minWidth: 72, padding: 8, borderRadius: RADII.input, borderWidth: 1 },
  image: { height: 56 },
});

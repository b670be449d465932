import { optionsOf, type Catalogue, type FormOption, type Item } from '@evenhand/contracts';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';

interface FormChooserProps {
  catalogue: Catalogue;
  item: Item;
  onChange: (item: Item) => void;
}

/** A row of options for each way in which the item's family varies. */
export function FormChooser({ catalogue, item, onChange }: FormChooserProps) {
  const axes = catalogue.game.formAxes;
  const chosen = optionsOf(axes, item.form);
  const forms = catalogue
    .forms(item.familyId)
    .map((form) => ({ form, options: optionsOf(axes, form.form) }));
  if (forms.length < 2) return null;

  // Not every mix of options exists, so an option leads to its form that differs least.
  const kept = (options: FormOption[]) => options.filter((one) => chosen.includes(one)).length;
  const nearestFirst = forms.sort((a, b) => kept(b.options) - kept(a.options));

  return (
    <View>
      {axes.map((axis) => {
        const offered = axis.options.flatMap((option) => {
          const nearest = nearestFirst.find(({ options }) => options.includes(option));
          return nearest ? { option, form: nearest.form } : [];
        });
        if (offered.length < 2) return null;
        return (
          <View
            key={axis.id}
            role="radiogroup"
            aria-label={axis.name}
            className="flex-row flex-wrap gap-x-2"
          >
            {offered.map(({ option, form }) => (
              <Chip
                key={option.id}
                label={option.label}
                selected={chosen.includes(option)}
                className="grow"
                onPress={() => form.id !== item.id && onChange(form)}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

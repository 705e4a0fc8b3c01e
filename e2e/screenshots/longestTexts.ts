/** Every text has the maximum length. */
export const LONGEST_TEXTS = {
  displayName: 'Maximiliane Wolkenstein-Oberhausen Mombo',
  bio: 'I build enormous mining machines, working funfair rides and whole mountain railways with my three children, mostly on weekends and always without instructions!!',
  title: 'Motorised Mountain Mining Truck with Working Tipper Mark Two',
  collectionName: 'Mountain machines we made over Whitsun 2',
  description:
    'We started with the chassis on a wet Saturday and finished the tipper three weekends later. The bed lifts on two linear actuators, driven through a gearbox that my daughter redesigned twice. All six wheels steer, the cab doors open, and the ladder folds flat for the trip down the mountain. Most of the yellow panels came from a crane that we took apart last spring. It can carry a full load of marbles up the ramp in the hall, as long as the cat stays out of the way and the batteries are brand new.',
  setNumber: 'MOC-2026-1042-REV-B2',
  searchText:
    'enormous motorised zeppelin hangar with sliding doors and a working crane for the mountain airfields',
};

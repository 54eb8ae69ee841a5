id: marrakesh
name: Marrakesh
countryCode: MA
lat: 31.6258
lon: -7.9891
timeZone: Africa/Casablanca
summary: A red-walled city of souks, tiled palaces and hidden gardens, around a square that becomes a fair every night.
signatureId: marrakesh-koutoubia-mosque
roomPrices: { backpacker: 300, comfort: 950, luxury: 3800 }
districts:
  - { name: Mouassine, lat: 31.6298, lon: -7.9900 }
  - { name: Kasbah, lat: 31.6160, lon: -7.9885 }
  - { name: Riad Zitoun, lat: 31.6225, lon: -7.9855 }
  - { name: Bab Doukkala, lat: 31.6325, lon: -7.9965 }
  - { name: Gueliz, lat: 31.6355, lon: -8.0120 }
  - { name: Hivernage, lat: 31.6225, lon: -8.0100 }
  - { name: Palmeraie, lat: 31.6700, lon: -7.9650 }
attractions:
  - id: marrakesh-jemaa-el-fnaa
    name: Jemaa el-Fnaa
    localName: ساحة جامع الفنا
    aliases: [Djemaa el-Fna, Marrakech main square]
    category: nightlife
    kind: square
    lat: 31.6258
    lon: -7.9891
    address: Medina
    visitMinutes: 90
    popularity: 5
    paid: false
    hours: '24/7'
    evening: true
    stepFree: full
    description: >-
      By day this huge, shapeless square holds little but juice carts and snake charmers. At dusk
      the lamps are lit, smoke rises from the grills, and crowds form rings around Gnawa musicians,
      acrobats and comedians who play mainly to a Moroccan audience. Something like it has gone on
      here for centuries. It is loud, pushy and unmissable; retreat to a café roof when you need a
      rest.
    highlights:
      - Sunset from a roof terrace
      - The circles of musicians after dark
    tips:
      - Performers expect coins for any photograph
      - Avoid the monkey handlers and black henna
    wikidata: Q258348
  - id: marrakesh-souks
    name: The Souks
    localName: أسواق مراكش
    aliases: [Souk Semmarine]
    category: shopping
    kind: market
    lat: 31.6285
    lon: -7.9877
    wide: true
    address: Souk Semmarine, north of Jemaa el-Fnaa
    visitMinutes: 100
    popularity: 5
    paid: false
    hours: 'Mo-Su 09:30-20:00'
    stepFree: partial
    description: >-
      North of the main square, lanes roofed with slats divide and divide again into markets for
      slippers, lanterns, carpets, leather and spices. The broad first stretch is the dearest.
      Further in you reach the places where things are made, with smiths hammering in one alley and
      dyed wool dripping over another. You will get lost, which is half the point, and bargaining
      is expected.
    highlights:
      - The spice square of Rahba Kedima
      - The dyers' souk
      - The blacksmiths of Souk Haddadine
    tips:
      - Keep right to let motorbikes pass
      - Ignore anyone who says a street is closed
      - Some stalls shut on Friday afternoons
  - id: marrakesh-koutoubia-mosque
    name: Koutoubia Mosque
    localName: جامع الكتبية
    category: architecture
    kind: mosque
    lat: 31.6238
    lon: -7.9936
    address: Avenue Mohammed V
    visitMinutes: 30
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The 77-metre sandstone minaret, completed by the Almohads in the late twelfth century, can be
      seen from all over the city and is a sister to the Giralda in Seville. Each face has a
      different pattern of arches. The name recalls the booksellers who once traded at its door.
      Only Muslims may enter, but anyone can walk round it, past the stumps of an earlier mosque,
      into the rose gardens.
    highlights:
      - The minaret from the gardens
      - The call to prayer at sunset
    tips:
      - The hours are for the outside, which is all that non-Muslims can visit
  - id: marrakesh-bahia-palace
    name: Bahia Palace
    localName: قصر الباهية
    category: history
    kind: palace
    lat: 31.6216
    lon: -7.9822
    address: Rue Riad Zitoun el Jdid
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 100
    hours: 'Mo-Su 09:00-17:00'
    stepFree: partial
    description: >-
      Two grand viziers, father and son, built this sprawling single-storey palace in the late
      nineteenth century, the second adding room after room for his four wives and many concubines.
      When he died in 1900 the sultan had it stripped, so there is no furniture. What remains is
      the decoration: painted cedar ceilings, carved stucco and tiled courts planted with orange
      and banana trees.
    highlights:
      - The great marble courtyard
      - The painted ceilings
      - The small riad garden
    tips:
      - Arrive at opening, ahead of the groups
      - Parts may be screened off for restoration
    wikidata: Q2465115
  - id: marrakesh-majorelle-garden
    name: Majorelle Garden
    localName: حديقة ماجوريل
    aliases: [Jardin Majorelle]
    category: nature
    kind: garden
    lat: 31.6416
    lon: -8.0030
    address: Rue Yves Saint Laurent
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 170
    hours: 'Mo-Su 08:00-18:30'
    stepFree: partial
    website: https://www.jardinmajorelle.com
    description: >-
      The French painter Jacques Majorelle spent forty years planting this garden of cacti, palms
      and bamboo, and painted his studio a blue so intense that it now bears his name. Yves Saint
      Laurent and Pierre Bergé saved it from developers in 1980. It is small, immaculate and very
      busy, with a one-way path. The studio holds an excellent little museum of Amazigh jewellery
      and dress.
    highlights:
      - The blue studio
      - The cactus beds
      - The mirrored jewellery room in the museum
    tips:
      - Timed tickets are sold online only
      - The museum needs a combined ticket
  - id: marrakesh-ben-youssef-madrasa
    name: Ben Youssef Madrasa
    localName: مدرسة ابن يوسف
    aliases: [Medersa Ben Youssef]
    category: architecture
    kind: mosque
    lat: 31.6320
    lon: -7.9861
    address: Rue Assouel
    visitMinutes: 50
    popularity: 5
    paid: true
    price: 50
    hours: 'Mo-Su 09:00-19:00'
    stepFree: partial
    website: https://www.medersabenyoussef.ma
    description: >-
      A dim corridor opens suddenly on to the finest courtyard in Marrakesh, built for a Koranic
      college in the 1560s. Its walls rise in bands from tile mosaic through carved plaster to dark
      cedar, all reflected in a shallow pool. Upstairs, about 130 bare cells show how the students
      lived, packed around small light wells. Unlike the city's mosques, it is open to everyone.
    highlights:
      - The main courtyard
      - Pine cones carved around the prayer niche
      - The students' cells
    tips:
      - It is quietest at opening and in the last hour
      - Hours are shorter in Ramadan
  - id: marrakesh-saadian-tombs
    name: Saadian Tombs
    localName: قبور السعديين
    category: history
    kind: cemetery
    lat: 31.6173
    lon: -7.9886
    address: Rue de la Kasbah
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 100
    hours: 'Mo-Su 09:00-17:00'
    stepFree: partial
    description: >-
      Sultan Ahmad al-Mansur, who died in 1603, lies beneath twelve columns of Italian marble and a
      ceiling of gilded cedar. A later dynasty walled the burial ground off, and it was largely
      forgotten until 1917, which is why it is so well preserved. The site is tiny, reached by a
      narrow passage, and the main chamber is viewed from a doorway a few people at a time.
    highlights:
      - The Hall of Twelve Columns
      - Tiled graves in the garden
      - The nearby Bab Agnaou gate
    tips:
      - Come at opening or late to avoid a long queue in the sun
  - id: marrakesh-el-badi-palace
    name: El Badi Palace
    localName: قصر البديع
    category: history
    kind: ruins
    lat: 31.6183
    lon: -7.9858
    address: Ksibat Nhass
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 100
    hours: 'Mo-Su 09:00-17:00'
    stepFree: partial
    description: >-
      Ahmad al-Mansur built his palace with a Portuguese ransom and profits from sugar, and covered
      it in gold, onyx and marble. A century later Moulay Ismail carried everything off to Meknes.
      The bare earthen walls still enclose a courtyard 135 metres long, with sunken orange groves
      and great pools, and storks nest along the top. After the crush of the medina, the emptiness
      is welcome.
    highlights:
      - The storks on the ramparts
      - The twelfth-century Koutoubia pulpit
      - The underground passages
    tips:
      - There is almost no shade
    wikidata: Q1277747
  - id: marrakesh-le-jardin-secret
    name: Le Jardin Secret
    localName: الحديقة السرية
    aliases: [The Secret Garden]
    category: nature
    kind: garden
    lat: 31.6307
    lon: -7.9896
    address: Rue Mouassine 121
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 100
    hours: 'Mar-Sep 09:30-19:30; Feb,Oct 09:30-18:30; Nov-Jan 09:30-18:00'
    stepFree: partial
    website: https://www.lejardinsecretmarrakech.com
    description: >-
      Behind a wall in the thick of the souks, a nineteenth-century governor's residence has been
      restored around two gardens. One is planted with species from dry regions of the world; the
      other follows the fourfold Islamic plan, with olive, fig, pomegranate and date. Displays
      explain the underground channels that brought water from the Atlas foothills. With plenty of
      benches and a café, it is a useful place to recover.
    highlights:
      - The Islamic garden and its rills
      - The view from the tower
    tips:
      - The tower costs extra
  - id: marrakesh-yves-saint-laurent-museum
    name: Yves Saint Laurent Museum
    localName: Musée Yves Saint Laurent Marrakech
    category: museums
    kind: gallery
    lat: 31.6428
    lon: -8.0034
    address: Rue Yves Saint Laurent
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 140
    hours: 'Th-Tu 10:00-18:00'
    stepFree: full
    website: https://www.museeyslmarrakech.com
    description: >-
      The couturier first came to Marrakesh in 1966 and said that the city taught him colour. His
      museum, opened in 2017 beside the Majorelle Garden, is wrapped in terracotta brickwork laid
      to look like woven cloth. A black hall shows a changing selection of his clothes, with
      sketches and film, and a second gallery has temporary shows. It is beautifully done but
      small, and chiefly for those who care about fashion.
    highlights:
      - The main hall of couture
      - The brick façade and circular court
    tips:
      - A combined ticket with the garden is sold online
  - id: marrakesh-dar-el-bacha
    name: Dar el Bacha
    localName: دار الباشا
    aliases: [Museum of Confluences]
    category: museums
    kind: palace
    lat: 31.6315
    lon: -7.9925
    address: Rue Lalla Fatima Zahra
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 70
    hours: 'Tu-Su 10:00-18:00'
    stepFree: partial
    description: >-
      Thami El Glaoui, the feared pasha who ruled Marrakesh on behalf of the French, entertained
      Winston Churchill in this palace of about 1910. Its courtyard of orange trees has some of the
      crispest tilework and most elaborate doors in the city. The rooms around it hold modest
      exhibitions on Morocco's mingled cultures, and one corner is a lavish coffee house with a
      queue of its own.
    highlights:
      - The central courtyard
      - The pasha's hammam
    tips:
      - Put your name down for the coffee house as soon as you arrive
  - id: marrakesh-house-of-photography
    name: House of Photography
    localName: Maison de la Photographie
    category: museums
    kind: gallery
    lat: 31.6320
    lon: -7.9843
    address: Rue Ahl Fes 46
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 80
    hours: 'Mo-Su 09:30-19:00'
    stepFree: none
    website: https://maisondelaphotographie.ma
    description: >-
      Three floors of a former merchants' inn are hung with photographs of Morocco taken between
      about 1870 and 1960. There are searching portraits, caravans, mountain kasbahs and views of
      Marrakesh in which surprisingly little has changed. An early colour film of life in the High
      Atlas plays in one room. The roof café is among the highest in the medina, and serves a
      simple lunch.
    highlights:
      - Prints from early glass plates
      - The Atlas from the roof on a clear day
    tips:
      - It is three minutes' walk from the Ben Youssef Madrasa
  - id: marrakesh-mellah
    name: The Mellah
    localName: الملاح
    aliases: [Jewish Quarter]
    category: neighbourhoods
    kind: synagogue
    lat: 31.6200
    lon: -7.9820
    wide: true
    address: East of Place des Ferblantiers
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: 'Mo-Su 09:00-19:00'
    stepFree: partial
    description: >-
      The sultan moved the city's Jews into this walled quarter beside his palace in the sixteenth
      century, and many thousands lived here until they emigrated in the twentieth. Few remain, but
      the blue and white Lazama synagogue is still in use, and a vast cemetery of whitewashed tombs
      lies at the eastern edge. The covered spice market by the entrance is calmer than the main
      souks.
    highlights:
      - The Lazama synagogue
      - The Miaara cemetery
      - Lantern makers on Place des Ferblantiers
    tips:
      - The synagogue and cemetery charge a small fee and close on Saturdays
  - id: marrakesh-night-food-stalls
    name: Jemaa el-Fnaa Food Stalls
    category: food
    kind: restaurants
    lat: 31.6261
    lon: -7.9889
    address: Jemaa el-Fnaa
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Su 17:30-24:00'
    evening: true
    stepFree: partial
    description: >-
      Late every afternoon, dozens of numbered kitchens are wheeled into the main square and bolted
      together, with benches around each. Those with the most insistent touts serve forgettable
      skewers to tourists. Look instead for the specialists where Moroccans are sitting, which do
      just one thing: harira soup with dates, spiced sausages, snails in broth, or sheep's head. It
      is more theatre than fine cooking.
    highlights:
      - Harira with a honeyed chebakia pastry
      - A glass of hot spiced khoudenjal tea
    tips:
      - Confirm prices first and refuse dishes you did not order
      - Bring small notes
  - id: marrakesh-mechoui-alley
    name: Mechoui Alley
    category: food
    kind: restaurants
    lat: 31.6264
    lon: -7.9878
    address: Souk Ablouh, off Jemaa el-Fnaa
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: 'Mo-Su 11:00-15:30'
    stepFree: partial
    description: >-
      In a short lane beside the olive sellers, a few stalls roast whole sheep for hours in clay
      pits under the floor. The meat is sold by weight and comes on paper with bread, salt and
      cumin, to be pulled apart with the fingers. The same cooks sell tangia, the city's own dish
      of meat and preserved lemon, stewed overnight in an urn in the embers of a bathhouse furnace.
    highlights:
      - Pit-roasted lamb
      - Tangia tipped from its urn
    tips:
      - Come by 13:00, before the best cuts go
      - A quarter of a kilo feeds one
  - id: marrakesh-menara-gardens
    name: Menara Gardens
    localName: حدائق المنارة
    category: nature
    kind: park
    lat: 31.6135
    lon: -8.0215
    wide: true
    address: Avenue de la Ménara
    visitMinutes: 45
    popularity: 2
    paid: false
    hours: 'Mo-Su 08:00-18:00'
    stepFree: partial
    description: >-
      Do not expect flowers: the Menara is a huge olive grove around a reservoir, dug in the
      twelfth century and fed from the mountains. A nineteenth-century pavilion with a green-tiled
      roof stands at the water's edge, and on clear winter days the snowy Atlas rises directly
      behind it. Local families picnic under the trees at weekends. In summer haze, it hardly
      repays the trip.
  - id: marrakesh-gueliz
    name: Gueliz
    localName: جليز
    category: neighbourhoods
    kind: shops
    lat: 31.6355
    lon: -8.0115
    wide: true
    address: Avenue Mohammed V and Rue de la Liberté
    visitMinutes: 75
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The French laid out their new town west of the walls after 1912, with broad avenues and the
      same compulsory pink paint. A few Art Deco villas survive among the apartment blocks. This is
      where middle-class Marrakesh shops and meets for coffee, and the streets around Rue de la
      Liberté have art galleries, patisseries and leather shops with fixed prices, as well as
      restaurants that serve wine.
  - id: marrakesh-hivernage
    name: Hivernage
    localName: الحي الشتوي
    category: nightlife
    kind: bars
    lat: 31.6235
    lon: -8.0045
    wide: true
    address: Avenue Echouhada and Rue Haroun Errachid
    visitMinutes: 120
    popularity: 2
    paid: false
    hours: '19:00-03:00'
    evening: true
    stepFree: partial
    description: >-
      Alcohol is scarce in the medina, so Marrakesh does its late-night drinking in this leafy
      district of large hotels just outside the walls. The local speciality is the dinner show, in
      which a restaurant turns by degrees into a cabaret, with bands and belly dancers between the
      tables. There are also roof bars, a casino and nightclubs. Dress smartly, and expect prices
      close to those of Paris.

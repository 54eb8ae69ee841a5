id: buenos-aires
name: Buenos Aires
countryCode: AR
lat: -34.6037
lon: -58.3816
timeZone: America/Argentina/Buenos_Aires
summary: A late-night capital of grand avenues, old cafés, steak and tango, best taken one neighbourhood at a time.
signatureId: buenos-aires-obelisk
roomPrices: { backpacker: 60000, comfort: 160000, luxury: 580000 }
districts:
  - { name: Microcentro, lat: -34.6030, lon: -58.3770 }
  - { name: San Telmo, lat: -34.6200, lon: -58.3720 }
  - { name: Recoleta, lat: -34.5900, lon: -58.3930 }
  - { name: Palermo Soho, lat: -34.5885, lon: -58.4280 }
  - { name: Puerto Madero, lat: -34.6110, lon: -58.3630 }
  - { name: Retiro, lat: -34.5940, lon: -58.3790 }
attractions:
  - id: buenos-aires-plaza-de-mayo
    name: Plaza de Mayo and Casa Rosada
    aliases:
      - Plaza de Mayo
      - Casa Rosada
    category: history
    kind: square
    lat: -34.6083
    lon: -58.3722
    address: Plaza de Mayo, Monserrat
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Argentina's history has been made in this square since the revolution of May 1810. At one end
      is the pink presidential palace, with the balcony from which Eva Perón spoke; at the other
      are the white colonial Cabildo and the cathedral where Pope Francis was archbishop.
      Headscarves painted on the paving mark where the mothers of people who disappeared under the
      dictatorship began their weekly walk in 1977.
    highlights:
      - The Casa Rosada
      - San Martín's guarded tomb in the cathedral
      - The white headscarves round the pyramid
    tips:
      - The Mothers' march is on Thursdays at 15:30.
      - Keep clear when large demonstrations are called.
    wikidata: Q1126357
  - id: buenos-aires-recoleta-cemetery
    name: Recoleta Cemetery
    localName: Cementerio de la Recoleta
    category: history
    kind: cemetery
    lat: -34.5875
    lon: -58.3930
    address: Junín 1760, Recoleta
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 23000
    hours: 'Mo-Su 09:00-17:00'
    stepFree: partial
    description: >-
      The country's presidents, generals and cattle barons lie in a walled miniature city of more
      than four thousand vaults, arranged along streets and built as Greek temples, Gothic chapels
      and Art Nouveau follies. Some are polished daily, while others have cracked open to show the
      coffins. Most visitors head for Eva Perón, whose black granite family tomb is down a narrow
      side alley and always has flowers.
    highlights:
      - The Duarte family vault
      - The Art Nouveau tomb of Rufina Cambaceres
      - The Pilar church next door
    tips:
      - Foreign visitors pay by card.
      - Photograph the map at the gate, as the tombs are not signposted.
  - id: buenos-aires-teatro-colon
    name: Teatro Colón
    aliases:
      - Colón Theater
    category: architecture
    kind: theatre
    lat: -34.6011
    lon: -58.3831
    address: Cerrito 628; tours from Tucumán 1171
    visitMinutes: 60
    popularity: 5
    paid: true
    price: 32000
    hours: 'Mo-Su 10:00-17:00; Jan 01,May 01,Dec 24,Dec 25,Dec 31 off'
    stepFree: partial
    website: https://teatrocolon.org.ar
    description: >-
      Opened in 1908, when Argentina was among the richest countries on earth, this opera house has
      acoustics that singers rank with the best anywhere. The guided tour climbs a staircase of
      coloured European marbles, passes through a gilded hall modelled on Versailles and ends in a
      box overlooking the red and gold horseshoe, which seats nearly 2,500. A seat in the upper
      tiers can cost less than the tour.
    highlights:
      - The auditorium and its painted dome
      - The Golden Hall
    tips:
      - Only a few tours a day are in English, so book.
      - The auditorium may be dark during rehearsals.
    wikidata: Q827401
  - id: buenos-aires-caminito
    name: Caminito and La Boca
    aliases:
      - Caminito
    category: neighbourhoods
    kind: street
    lat: -34.6393
    lon: -58.3628
    address: Caminito, La Boca
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: 'Mo-Su 10:00-18:00'
    stepFree: partial
    description: >-
      Genoese dockers built their tenements by the old port from corrugated iron and, the story
      goes, painted them with what was left over from the ships. In the 1950s the artist Benito
      Quinquela Martín revived the colours along this short lane. It is now thoroughly touristy,
      with tango dancers posing for tips, but very cheerful. Boca Juniors' blue and yellow stadium,
      La Bombonera, is a few blocks north.
    highlights:
      - The painted tenement courtyards
      - Quinquela Martín's museum
      - La Bombonera from outside
    tips:
      - Come by taxi in daylight and keep to the busy streets.
    wikidata: Q1029566
  - id: buenos-aires-san-telmo-market
    name: San Telmo Market
    localName: Mercado de San Telmo
    category: food
    kind: market
    lat: -34.6194
    lon: -58.3727
    address: Bolívar 970, San Telmo
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: 'Mo-Su 09:00-20:00'
    stepFree: partial
    description: >-
      The iron and glass roof of 1897 was put up to shelter butchers and greengrocers serving newly
      arrived immigrants. A few of them remain, along with dealers in old records, toys and soda
      siphons, but most of the hall is now given to eating. Pull up a stool for empanadas straight
      from the oven, a choripán with chimichurri or a glass of vermouth, then explore the cobbled
      streets outside.
    highlights:
      - Baked empanadas
      - The antique stalls
      - The central iron dome
    tips:
      - It is packed on Sundays and much easier midweek.
  - id: buenos-aires-plaza-dorrego
    name: Plaza Dorrego and the San Telmo Fair
    localName: Feria de San Telmo
    category: shopping
    kind: square
    lat: -34.6205
    lon: -58.3718
    address: Defensa and Humberto Primo, San Telmo
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The rich abandoned San Telmo after the yellow fever of 1871, leaving their mansions to be
      divided into tenements and, later, antique shops. Its small central square has café tables
      and a couple dancing tango for tips on most afternoons. On Sundays it fills with stalls of
      silver, gramophones and coloured glass, and craft sellers line Calle Defensa all the way to
      Plaza de Mayo.
    highlights:
      - The Sunday antiques fair
      - The courtyards of the Pasaje de la Defensa
    tips:
      - The fair runs on Sundays from about 10:00 to 17:00; watch for pickpockets.
  - id: buenos-aires-obelisk
    name: Obelisk and Avenida Corrientes
    localName: Obelisco
    category: architecture
    kind: monument
    lat: -34.6037
    lon: -58.3816
    address: Avenida 9 de Julio and Avenida Corrientes
    visitMinutes: 25
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Put up in a month in 1936 for the city's four-hundredth anniversary, this 67-metre needle was
      mocked at first and is now where everyone heads when Argentina wins at football. It stands in
      the middle of Avenida 9 de Julio, which is so wide that crossing usually takes two changes of
      the lights. Avenida Corrientes, running west from it, is the street of theatres and
      late-opening bookshops.
    highlights:
      - The view along 9 de Julio
      - Evita's steel portrait on a tower to the south
    tips:
      - Hold your phone firmly near the kerb, where snatching is common.
  - id: buenos-aires-corrientes-pizzerias
    name: Avenida Corrientes pizzerias
    category: food
    kind: restaurants
    lat: -34.6041
    lon: -58.3865
    wide: true
    address: Avenida Corrientes, between the Obelisk and Callao
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: 'Mo-Su 11:00-01:00'
    evening: true
    stepFree: full
    description: >-
      Italian immigrants gave the city its own kind of pizza, thick, soft and buried in mozzarella,
      and the classic houses have stood among the theatres of Corrientes since the 1930s. The
      custom is to eat a slice standing at the counter, topped with a wedge of chickpea fainá and
      washed down with sweet moscato. Queues form when the shows come out, and the bookshops stay
      open just as late.
    highlights:
      - Fugazzeta, stuffed with cheese and covered in onion
      - Dulce de leche ice cream afterwards
    tips:
      - The standing counter is quicker and cheaper than a table.
  - id: buenos-aires-avenida-de-mayo
    name: Avenida de Mayo
    aliases:
      - Café Tortoni
      - Palacio Barolo
    category: architecture
    kind: cafe
    lat: -34.6090
    lon: -58.3790
    wide: true
    address: Avenida de Mayo, Monserrat
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The boulevard that links the presidential palace with Congress was opened in 1894 in
      imitation of Paris, and then settled by Spaniards. Plane trees shade a parade of domes and
      wrought-iron balconies, some of them rather worn. Along the way are the Café Tortoni, founded
      in 1858 and all stained glass and marble, and the Palacio Barolo, an office tower whose
      floors are said to follow Dante's Divine Comedy.
    highlights:
      - Chocolate and churros at the Tortoni
      - The lobby of the Palacio Barolo
      - The green dome of Congress
    tips:
      - Tours to the Barolo's rooftop lighthouse need booking.
  - id: buenos-aires-el-ateneo-grand-splendid
    name: El Ateneo Grand Splendid
    category: shopping
    kind: library
    lat: -34.5960
    lon: -58.3943
    address: Avenida Santa Fe 1860
    visitMinutes: 35
    popularity: 4
    paid: false
    hours: 'Mo-Sa 09:00-21:00; Su 12:00-21:00'
    stepFree: partial
    description: >-
      A theatre of 1919, later a cinema, was turned into a bookshop in 2000 with almost everything
      left in place. Shelves follow the curve of the gilded balconies, customers read in the boxes,
      and the ceiling still carries its fresco celebrating the end of the First World War. The café
      is on the stage, behind the crimson curtain. Nearly all the books are in Spanish.
    highlights:
      - The view from the upper balcony
      - Coffee on the stage
    tips:
      - It is quietest in the first hour.
    wikidata: Q1323870
  - id: buenos-aires-national-museum-of-fine-arts
    name: National Museum of Fine Arts
    localName: Museo Nacional de Bellas Artes
    aliases:
      - National Museum of Fine Arts, Argentina
    category: museums
    kind: gallery
    lat: -34.5840
    lon: -58.3930
    address: Avenida del Libertador 1473
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Tu-Fr 11:00-19:30; Sa,Su 10:00-19:30; Mo off'
    stepFree: full
    website: https://www.bellasartes.gob.ar
    description: >-
      A rust-red former pumping station holds the art that wealthy Argentines brought home from
      Europe, with Goya, Rembrandt, Manet, Degas and a good deal of Rodin. The Argentine rooms are
      the greater discovery, from Cándido López's minutely detailed battle panoramas, painted after
      he lost his right hand, to Antonio Berni and Xul Solar. The giant steel flower, Floralis
      Genérica, stands in the park just behind.
    highlights:
      - Cándido López's war paintings
      - Manet's Surprised Nymph
    tips:
      - Entry is free, though a contribution is invited.
    wikidata: Q1848918
  - id: buenos-aires-malba
    name: MALBA
    localName: Museo de Arte Latinoamericano de Buenos Aires
    aliases:
      - Museum of Latin American Art of Buenos Aires
    category: museums
    kind: gallery
    lat: -34.5771
    lon: -58.4035
    address: Avenida Figueroa Alcorta 3415
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 12000
    hours: 'Th-Mo 12:00-20:00; We 11:00-20:00; Tu off'
    stepFree: full
    website: https://www.malba.org.ar
    description: >-
      The businessman Eduardo Costantini opened this angular limestone and glass museum in 2001 for
      his collection of twentieth-century Latin American art. One manageable floor gives a clear
      account of the subject, with Tarsila do Amaral's big-footed Abaporu, self-portraits by Frida
      Kahlo, Berni's crowd of striking workers and whirring kinetic pieces from the 1960s. The
      temporary shows upstairs are usually among the best in town.
    highlights:
      - Abaporu
      - Berni's Manifestación
    tips:
      - Tickets are cheaper on Wednesdays.
    wikidata: Q1808336
  - id: buenos-aires-palermo-parks
    name: Palermo Parks and Rose Garden
    localName: Bosques de Palermo
    aliases:
      - El Rosedal
    category: nature
    kind: garden
    lat: -34.5708
    lon: -58.4172
    wide: true
    address: Avenida Infanta Isabel, Palermo
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: 'Tu-Su 08:00-18:00; Mo off'
    stepFree: partial
    description: >-
      The landscape architect Carlos Thays shaped the city's great park, a spread of lakes, palms
      and tipa trees where residents come to run, skate and share mate on the grass. At its heart
      is the Rosedal, with thousands of rose bushes, a white trellised bridge and a tiled patio
      given by Seville. The planetarium and the Japanese Garden are each about a quarter of an
      hour's walk away.
    highlights:
      - Roses in October and November
      - Pedal boats on the lake
    tips:
      - The hours are those of the rose garden; the rest is always open but best avoided at night.
  - id: buenos-aires-palermo-soho
    name: Palermo Soho
    category: nightlife
    kind: bars
    lat: -34.5887
    lon: -58.4301
    wide: true
    address: Plaza Serrano and Plaza Armenia
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: 'Mo-Su 18:00-03:00'
    evening: true
    stepFree: partial
    description: >-
      The low houses and cobbled streets where Borges spent his childhood now hold the city's
      thickest concentration of restaurants and bars, with murals down the passages between them.
      Plaza Serrano is ringed by noisy beer terraces; the steakhouses, wine bars and cocktail rooms
      with hidden doors are in the blocks around. Dinner begins at nine, bars fill at midnight, and
      clubs hardly open before two.
    highlights:
      - Steak and Malbec at a parrilla
      - A cocktail behind an unmarked door
    tips:
      - Book the well-known parrillas far ahead, or go when they open.
  - id: buenos-aires-almagro-milongas
    name: Tango in Almagro
    localName: Milongas de Almagro
    category: nightlife
    kind: music
    lat: -34.6055
    lon: -58.4195
    wide: true
    address: Around Avenida Medrano and Plaza Almagro
    visitMinutes: 150
    popularity: 3
    paid: true
    hours: 'Tu-Su 20:00-03:00'
    evening: true
    stepFree: partial
    description: >-
      A milonga is a social dance rather than a show, and this unshowy district next to Carlos
      Gardel's Abasto has several, in old warehouses and neighbourhood clubs. Most begin with a
      class for beginners, after which the regulars arrive and invite each other to dance with a
      nod. You can simply take a table and watch. Small corner bars nearby have singers and
      guitarists late into the night.
    highlights:
      - A beginners' class
      - Watching the floor after midnight
    tips:
      - Venues change by the night, so check that day's listings, and bring cash for the door.
  - id: buenos-aires-puerto-madero
    name: Puerto Madero
    aliases:
      - Puente de la Mujer
    category: neighbourhoods
    kind: bridge
    lat: -34.6080
    lon: -58.3650
    wide: true
    address: Dique 3, Puerto Madero
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The city's brick-lined docks were out of date within a few years of opening in the 1890s and
      lay idle until their revival a century later. Level promenades now pass converted warehouses,
      old cranes and glass towers, crossed by Calatrava's white swing bridge, said to represent a
      couple dancing tango. Behind the towers, a nature reserve of lagoons and pampas grass
      stretches out to the River Plate.
    highlights:
      - The Puente de la Mujer at dusk
      - The sailing frigate Sarmiento
    tips:
      - The grill stands on the Costanera Sur cost far less than the dockside restaurants.
